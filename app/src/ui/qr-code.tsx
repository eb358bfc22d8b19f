import { create } from 'qrcode';
import Svg, { Path, Rect } from 'react-native-svg';

const quietZone = 4;

/** Always black on white, which is what scanners expect. */
export function QrCode({
  text,
  label,
  size = 220,
}: {
  text: string;
  label: string;
  size?: number;
}) {
  const { modules } = create(text);
  const side = modules.size + 2 * quietZone;
  const squares = [...modules.data].map((isDark, index) =>
    isDark
      ? `M${(index % modules.size) + quietZone} ${Math.floor(index / modules.size) + quietZone}h1v1h-1z`
      : '',
  );
  return (
    <Svg role="img" aria-label={label} width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Rect width={side} height={side} fill="white" />
      <Path d={squares.join('')} fill="black" />
    </Svg>
  );
}
