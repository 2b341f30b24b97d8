import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { radii } from '@/theme/layout';

// Scanners expect dark modules on white with a margin of four modules, in dark mode too.
const MODULE_COLOR = '#000000';
const BACKGROUND_COLOR = '#FFFFFF';
const QUIET_ZONE_MODULE_COUNT = 4;

interface QrCodeProps {
  value: string;
  label: string;
}

function buildModulePath(rows: boolean[][]): string {
  return rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

export function QrCode({ value, label }: QrCodeProps): ReactElement {
  const { size, path } = useMemo(() => {
    const code = encode(value, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
    return { size: code.size, path: buildModulePath(code.data) };
  }, [value]);

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={MODULE_COLOR} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: 272,
    height: 272,
    borderRadius: radii.dialog,
    backgroundColor: BACKGROUND_COLOR,
  },
});
