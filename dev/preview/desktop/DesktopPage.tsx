import './desktopPage.css';

import type { ReactElement } from 'react';

import type { LibraryAsset } from '../../../mobile/src/domain/assets';
import { fetchAssets } from '../adapters/deviceClient';
import { useColorVariables } from '../views/colorVariables';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';

export async function loadPage(): Promise<ReactElement> {
  return <DesktopPage assets={await fetchAssets()} />;
}

function DesktopPage({ assets }: { assets: LibraryAsset[] }): ReactElement {
  return (
    <main className="desktop-page" style={useColorVariables()}>
      <PhoneFrame />
      <ControlPanel assets={assets} />
    </main>
  );
}
