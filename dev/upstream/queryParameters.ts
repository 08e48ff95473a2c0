import type { Request } from 'express';

export function getParameter(request: Request, name: string): string {
  const value = request.query[name];
  return typeof value === 'string' ? value : '';
}

/** Reads the numbers of a parameter such as `41.9|12.5` or `geo:41.9,12.5?u=150`. */
export function getNumbers(request: Request, name: string): number[] {
  return (getParameter(request, name).match(/-?[\d.]+/g) ?? []).map(Number);
}
