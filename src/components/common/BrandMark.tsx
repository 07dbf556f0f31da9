import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { brandColors } from '@/theme';

/** The app icon's three sheets, for use on `brandBackground`. `size` is the width. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={(size * 288) / 330} viewBox="79 115 330 288">
      <Path
        fill={brandColors.teal}
        fillRule="evenodd"
        d="M167.6 332.1Q171.5 353.8 160.8 334.5L86.1 199.8Q73.5 177.1 96.3 164.5L126.8 147.6Q133.8 143.7 135.2 151.6Z"
      />
      <Path
        fill={brandColors.amber}
        fillRule="evenodd"
        d="M184.2 328.7Q180.8 350.5 177 328.8L146.4 155.5Q141.9 129.9 167.5 125.3L209.3 118Q217.2 116.6 216 124.5Z"
      />
      <Path
        fill={brandColors.paper}
        fillRule="evenodd"
        d="M223.5 143Q227.6 117.3 253.3 121.3L350.1 136.7Q358 137.9 362.7 144.4L403.2 200.1Q407.9 206.6 406.6 214.5L380.6 378.4Q376.6 404.1 350.9 400L212.6 378.1Q186.9 374.1 191 348.4ZM249.7 221Q251.1 212.1 260 213.5L311.3 221.7Q320.2 223.1 318.8 232L318.8 232Q317.4 240.8 308.5 239.4L257.1 231.3Q248.2 229.9 249.7 221ZM243.1 262.5Q244.5 253.6 253.4 255L350.2 270.3Q359.1 271.7 357.7 280.6L357.7 280.6Q356.3 289.5 347.4 288.1L250.6 272.8Q241.7 271.4 243.1 262.5ZM236.5 304Q237.9 295.1 246.8 296.5L343.6 311.8Q352.5 313.2 351.1 322.1L351.1 322.1Q349.7 331 340.8 329.6L244 314.3Q235.1 312.9 236.5 304Z"
      />
    </Svg>
  );
}
