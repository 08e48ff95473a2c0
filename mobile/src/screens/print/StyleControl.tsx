import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import type { PhotoStyle } from '../../domain/records';

const STYLE_OPTIONS: SegmentOption<PhotoStyle>[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'bw', label: 'Black & white' },
  { value: 'sepia', label: 'Sepia' },
];

interface StyleControlProps {
  value: PhotoStyle;
  onChange: (style: PhotoStyle) => void;
}

export function StyleControl(props: StyleControlProps): ReactElement {
  return <SegmentedControl label="Photo style" options={STYLE_OPTIONS} {...props} />;
}
