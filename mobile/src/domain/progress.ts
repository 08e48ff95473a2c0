export interface CountProgress {
  completedCount: number;
  totalCount: number;
}
