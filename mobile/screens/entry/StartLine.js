import { useIsFocused } from '@react-navigation/native';
import { Fragment } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { Buoys } from '../../components/Lane';
import Row from '../../components/Row';
import Shell from '../../components/Shell';
import { themedStyles, tint, useColours } from '../../src/theme';

const SHORT_PHONE = 700;

/** Eights held on their stakeboats. A short phone, or a screen that `isCrowded`, has room for one. */
const StartLine = ({ isCrowded }) => {
    const styles = useStyles();
    const { onColour, scheme } = useColours();
    const { top } = useSafeAreaInsets();
    const lanes = useWindowDimensions().height < SHORT_PHONE || isCrowded ? [1] : [0.35, 1, 0.35];

    return (
        <View aria-hidden style={[styles.course, { paddingTop: top + 8 }]}>
            {useIsFocused() && <StatusBar barStyle={scheme === 'dark' ? 'dark-content' : 'light-content'} />}
            <Buoys tone="onColour" />
            {lanes.map((opacity, lane) => (
                <Fragment key={lane}>
                    <Row gap={0} style={styles.lane}>
                        <Shell solid tone="onColour" ground="violet" style={[styles.shell, { opacity }]} />
                        <Svg width={52} height={28} viewBox="0 0 52 28" style={styles.stakeboat}>
                            <Path
                                d="M6 3H26Q42 4 50 14Q42 24 26 25H6ZM18 3V25M30 4V24"
                                fill={tint(onColour, 0.25)}
                                stroke={tint(onColour, 0.6)}
                                strokeWidth={2}
                                strokeLinejoin="round"
                            />
                            <Circle cx={6} cy={14} r={5} fill={onColour} />
                        </Svg>
                    </Row>
                    <Buoys tone="onColour" />
                </Fragment>
            ))}
        </View>
    );
};

const useStyles = themedStyles((colours) => ({
    course: { paddingBottom: 12, backgroundColor: colours.violet },
    lane: { alignSelf: 'center' },
    shell: { width: 256, marginVertical: -2 },
    stakeboat: { marginLeft: -5 },
}));

export default StartLine;
