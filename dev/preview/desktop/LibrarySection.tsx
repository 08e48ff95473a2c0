import { format } from 'date-fns';
import { groupBy, mapValues, xor } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';

import type { LibraryAsset } from '../../../mobile/src/domain/assets';
import { updateSettings, usePhoneSettings } from '../phoneSettings';
import { SelectRow } from './SettingRows';

const THUMBNAIL_SIDE_PIXELS = 120;

/** Removes photos from the simulated phone and adds them back. Their files are never changed. */
export function LibrarySection({ assets }: { assets: LibraryAsset[] }): ReactElement {
  const { removedAssetIds } = usePhoneSettings();
  const assetsByMonth = useMemo(
    () => groupBy(assets.toReversed(), asset => format(asset.takenAt, 'MMMM yyyy')),
    [assets],
  );
  const [month, setMonth] = useState(Object.keys(assetsByMonth)[0]);
  const removedIds = new Set(removedAssetIds);
  const presentCount = assets.filter(asset => !removedIds.has(asset.id)).length;

  return (
    <section>
      <h2>
        Library · {presentCount} of {assets.length}
      </h2>
      <SelectRow
        label="Month"
        value={month}
        options={mapValues(assetsByMonth, ({ length }, name) => `${name} (${length})`)}
        onChange={setMonth}
      />
      <div className="thumbnails">
        {assetsByMonth[month]?.map(({ id, uri }) => (
          <button
            key={id}
            title={id}
            aria-pressed={!removedIds.has(id)}
            onClick={() => updateSettings({ removedAssetIds: xor(removedAssetIds, [id]) })}>
            <img src={`${uri}?maxSidePixels=${THUMBNAIL_SIDE_PIXELS}`} alt="" loading="lazy" />
          </button>
        ))}
      </div>
      <p>Click a photo to remove it or add it back.</p>
      <div className="row">
        <button onClick={() => updateSettings({ removedAssetIds: assets.map(({ id }) => id) })}>
          Remove all
        </button>
        <button onClick={() => updateSettings({ removedAssetIds: [] })}>Add all</button>
      </div>
    </section>
  );
}
