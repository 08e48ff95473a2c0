import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { type VisiblePage } from '../../../domain/book/bookPages';
import { countClosingPages } from '../../../domain/book/closingPages';
import { formatCount } from '../../../domain/format';
import { isLowResolution } from '../../../domain/print/printPhoto';

function describePrintShopOption(pageCount: number): string {
  const closingPageCount = countClosingPages(pageCount);
  return closingPageCount === 0
    ? 'Adds 3 mm of bleed for trimming.'
    : `Adds 3 mm of bleed for trimming, and ${formatCount(closingPageCount, 'closing page')} to fill the last sheet.`;
}

interface ExportOptionsProps {
  pages: VisiblePage[];
  isForPrintShop: boolean;
  onPrintShopChange: (isForPrintShop: boolean) => void;
}

export function ExportOptions(props: ExportOptionsProps): ReactElement {
  const { pages, isForPrintShop, onPrintShopChange } = props;
  const photos = pages.flatMap(page => page.photos);
  const absentCount = photos.filter(photo => photo.uri === null).length;
  const lowResolutionCount = photos.filter(isLowResolution).length;
  return (
    <>
      <AppText color="textSecondary">
        An A5 PDF of {formatCount(pages.length, 'page')}, made on this phone.
      </AppText>
      <Card>
        <SwitchRow
          label="For a print shop"
          description={describePrintShopOption(pages.length)}
          value={isForPrintShop}
          onChange={onPrintShopChange}
        />
      </Card>
      {absentCount > 0 && (
        <Banner
          icon={ImageOff}
          title={`${formatCount(absentCount, 'photo')} will be left out.`}
          message="Only photos on this phone can be printed."
        />
      )}
      {lowResolutionCount > 0 && (
        <Banner
          icon={TriangleAlert}
          title={`${formatCount(lowResolutionCount, 'photo')} may print blurry.`}
          message="Look for this sign on the pages."
        />
      )}
    </>
  );
}
