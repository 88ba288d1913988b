import {StyleSheet} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';

import type {MapCamera} from '../../../src/platform';
import {useTheme} from '../../../src/theme';
import {projectPosition, type Size} from '../../../src/utils/mapProjection';
import helsinki from './helsinki.json';

export const STREET_MAP_CREDIT = helsinki.credit;

const PALETTES = {
  light: {land: '#ECEFEA', park: '#D3E8CF', water: '#C3DCF0', street: '#FFF'},
  dark: {land: '#1B1F21', park: '#1B2C20', water: '#15293B', street: '#30363A'},
};

/** Central Helsinki as one SVG, which `server/dev/draw_map.py` draws. Elsewhere is plain. */
export function StreetMap({camera, size}: {camera: MapCamera; size: Size}) {
  const palette = PALETTES[useTheme().scheme];
  const {paths, origin, zoom} = helsinki;
  const center = projectPosition(camera.center, zoom);
  const transform = [
    `translate(${size.width / 2} ${size.height / 2})`,
    `scale(${2 ** (camera.zoom - zoom)})`,
    `translate(${origin.x - center.x} ${origin.y - center.y})`,
  ].join(' ');

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Rect {...size} fill={palette.land} />
      <G transform={transform}>
        <Path d={paths.parks} fill={palette.park} />
        <Path d={paths.water} fill={palette.water} />
        <G
          fill="none"
          stroke={palette.street}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path d={paths.rails} strokeWidth={1} />
          <Path d={paths.streets} strokeWidth={5} />
          <Path d={paths.mainStreets} strokeWidth={10} />
        </G>
      </G>
    </Svg>
  );
}
