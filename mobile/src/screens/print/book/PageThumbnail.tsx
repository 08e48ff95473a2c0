import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { VisiblePage } from '../../../domain/book/bookPages';
import { type BookLayoutOptions, layOutBookPage } from '../../../domain/book/pageLayout';
import { isLowResolution } from '../../../domain/print/printPhoto';
import { LowResolutionBadge } from '../LowResolutionBadge';
import { PagePreview } from '../preview/PagePreview';

interface PageThumbnailProps {
  page: VisiblePage;
  pageIndex: number;
  options: BookLayoutOptions;
  width: number;
}

/** Compares its props by value, because every keystroke in a caption rebuilds all visible pages. */
export const PageThumbnail = memo(function PageThumbnail(props: PageThumbnailProps): ReactElement {
  const { page, pageIndex, options, width } = props;
  return (
    <View aria-hidden>
      <PagePreview page={layOutBookPage(page, pageIndex, options)} width={width} />
      {page.photos.some(isLowResolution) && <LowResolutionBadge size={18} />}
    </View>
  );
}, isEqual);
