import type { ReactElement } from 'react';

import { Totals } from '../../components/Totals';
import { pluralize } from '../../domain/format';
import type { WorldOverview } from '../../domain/world/worldOverview';
import { MAX_COMPACT_FONT_SCALE, spacing, textVariants } from '../../theme';
import { FloatingCard } from './FloatingCard';

/** The camera needs the height before the first layout. */
export function getTotalsHeight(fontScale: number): number {
  const textHeight = textVariants.figure.lineHeight + textVariants.mono.lineHeight;
  return 2 * spacing.md + textHeight * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
}

export function WorldTotals({ overview }: { overview: WorldOverview }): ReactElement {
  const { countryCodes, cityCount, dayCount } = overview;
  const countryCount = countryCodes.length;
  return (
    <FloatingCard>
      <Totals
        totals={[
          { value: countryCount, label: pluralize(countryCount, 'country', 'countries') },
          { value: cityCount, label: pluralize(cityCount, 'city', 'cities') },
          { value: dayCount, label: pluralize(dayCount, 'day') },
        ]}
      />
    </FloatingCard>
  );
}
