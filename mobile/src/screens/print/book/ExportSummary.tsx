import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { formatCount } from '../../../domain/format';
import type { ExportedBook } from '../../../services/print/exportBook';

const BYTES_PER_MEGABYTE = 1_000_000;
/** Offline, hundreds of cloud photos can fail, and the buttons come after their list. */
const MAX_LISTED_NAME_COUNT = 4;

function formatPhotoNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join('\n');
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0 ? `${listedNames}\nand ${unlistedCount} more` : listedNames;
}

export function ExportSummary({ book }: { book: ExportedBook }): ReactElement {
  const { pageCount, sizeBytes, skippedPhotoNames } = book;
  return (
    <>
      <AppText variant="mono" color="textMuted">
        A5 · {formatCount(pageCount, 'page')} · {Math.ceil(sizeBytes / BYTES_PER_MEGABYTE)} MB
      </AppText>
      {skippedPhotoNames.length > 0 && (
        <>
          <Banner
            icon={ImageOff}
            title={`${formatCount(skippedPhotoNames.length, 'photo')} couldn’t be loaded.`}
            message="Photos in the cloud need internet. The book was made without:"
          />
          <Card>
            <AppText variant="footnote" color="textSecondary">
              {formatPhotoNames(skippedPhotoNames)}
            </AppText>
          </Card>
        </>
      )}
    </>
  );
}
