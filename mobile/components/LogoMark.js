import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { brand } from '../src/theme';

const SCULL = 'M0-1.5H32q2 0 2 2v5q0 2-2 2h-6.5q-2 0-3.5-1.7L18 1.5H0Z';

const LogoMark = ({ size = 60 }) => (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
        <Rect width={96} height={96} rx={22} fill={brand.violet} />
        <Path d="M0 46 50 96H22A22 22 0 0 1 0 74Z" fill={brand.lilac} />
        <G transform="translate(48 48) rotate(45)" fill={brand.white}>
            <Path d="M0-49Q12.5-9 0 31Q-12.5-9 0-49Z" stroke={brand.white} strokeWidth={1.5} strokeLinejoin="round" />
            <Path transform="translate(0 -2) rotate(-27)" d={SCULL} />
            <Path transform="translate(0 -2) scale(-1 1) rotate(-27)" d={SCULL} />
            <Circle cy={-8} r={3.2} fill={brand.violet} />
            <Circle cy={32.5} r={6.5} stroke={brand.violet} strokeWidth={3} />
        </G>
    </Svg>
);

export default LogoMark;
