import { drawGoldenGateBridge } from './americanWest/goldenGateBridge';
import { drawGrandCanyon } from './americanWest/grandCanyon';
import { drawMonumentValley } from './americanWest/monumentValley';
import { drawYosemiteValley } from './americanWest/yosemiteValley';
import { drawCafeTable } from './home/cafeTable';
import { drawOudegracht } from './home/oudegracht';
import { drawPark } from './home/park';
import { drawWindmill } from './home/windmill';
import { drawWindowsill } from './home/windowsill';
import { drawAlhambra } from './iberia/alhambra';
import { drawBelemTower } from './iberia/belemTower';
import { drawCourtOfTheMyrtles } from './iberia/courtOfTheMyrtles';
import { drawDomLuisBridge } from './iberia/domLuisBridge';
import { drawLisbonTram } from './iberia/lisbonTram';
import { drawPenaPalace } from './iberia/penaPalace';
import { drawPlazaDeEspana } from './iberia/plazaDeEspana';
import { drawCountryChurch } from './iceland/countryChurch';
import { drawGodafoss } from './iceland/godafoss';
import { drawGullfoss } from './iceland/gullfoss';
import { drawHallgrimskirkja } from './iceland/hallgrimskirkja';
import { drawJokulsarlon } from './iceland/jokulsarlon';
import { drawKirkjufell } from './iceland/kirkjufell';
import { drawReynisfjara } from './iceland/reynisfjara';
import { drawSkogafoss } from './iceland/skogafoss';
import { drawColosseum } from './italy/colosseum';
import { drawFlorenceCathedral } from './italy/florenceCathedral';
import { drawGondolas } from './italy/gondolas';
import { drawLemonTree } from './italy/lemonTree';
import { drawPantheon } from './italy/pantheon';
import { drawPiazzaSanMarco } from './italy/piazzaSanMarco';
import { drawPisaTower } from './italy/pisaTower';
import { drawPonteVecchio } from './italy/ponteVecchio';
import { drawRialtoBridge } from './italy/rialtoBridge';
import { drawRomanForum } from './italy/romanForum';
import { drawStPetersBasilica } from './italy/stPetersBasilica';
import { drawTreviFountain } from './italy/treviFountain';
import { drawValDOrcia } from './italy/valDOrcia';
import { drawVespa } from './italy/vespa';
import { drawArashiyama } from './japan/arashiyama';
import { drawChureitoPagoda } from './japan/chureitoPagoda';
import { drawFushimiInari } from './japan/fushimiInari';
import { drawItsukushimaShrine } from './japan/itsukushimaShrine';
import { drawKinkakuji } from './japan/kinkakuji';
import { drawPlaneWindow } from './japan/planeWindow';
import { drawSchiphol } from './japan/schiphol';
import { drawSensoji } from './japan/sensoji';
import { drawSensojiLantern } from './japan/sensojiLantern';
import { drawTokyoTower } from './japan/tokyoTower';

export const SCENES = {
  goldenGateBridge: drawGoldenGateBridge,
  grandCanyon: drawGrandCanyon,
  monumentValley: drawMonumentValley,
  yosemiteValley: drawYosemiteValley,
  cafeTable: drawCafeTable,
  oudegracht: drawOudegracht,
  park: drawPark,
  windmill: drawWindmill,
  windowsill: drawWindowsill,
  alhambra: drawAlhambra,
  belemTower: drawBelemTower,
  courtOfTheMyrtles: drawCourtOfTheMyrtles,
  domLuisBridge: drawDomLuisBridge,
  lisbonTram: drawLisbonTram,
  penaPalace: drawPenaPalace,
  plazaDeEspana: drawPlazaDeEspana,
  countryChurch: drawCountryChurch,
  godafoss: drawGodafoss,
  gullfoss: drawGullfoss,
  hallgrimskirkja: drawHallgrimskirkja,
  jokulsarlon: drawJokulsarlon,
  kirkjufell: drawKirkjufell,
  reynisfjara: drawReynisfjara,
  skogafoss: drawSkogafoss,
  colosseum: drawColosseum,
  florenceCathedral: drawFlorenceCathedral,
  gondolas: drawGondolas,
  lemonTree: drawLemonTree,
  pantheon: drawPantheon,
  piazzaSanMarco: drawPiazzaSanMarco,
  pisaTower: drawPisaTower,
  ponteVecchio: drawPonteVecchio,
  rialtoBridge: drawRialtoBridge,
  romanForum: drawRomanForum,
  stPetersBasilica: drawStPetersBasilica,
  treviFountain: drawTreviFountain,
  valDOrcia: drawValDOrcia,
  vespa: drawVespa,
  arashiyama: drawArashiyama,
  chureitoPagoda: drawChureitoPagoda,
  fushimiInari: drawFushimiInari,
  itsukushimaShrine: drawItsukushimaShrine,
  kinkakuji: drawKinkakuji,
  planeWindow: drawPlaneWindow,
  schiphol: drawSchiphol,
  sensoji: drawSensoji,
  sensojiLantern: drawSensojiLantern,
  tokyoTower: drawTokyoTower,
};

export type SceneName = keyof typeof SCENES;
