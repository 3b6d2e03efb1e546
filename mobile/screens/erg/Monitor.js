import { paceOf, wattsOf } from '../../../rules/erg';
import { ergClock } from '../../../rules/ergTyping';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Hero from '../../components/Hero';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { GUTTER, themedStyles, tint } from '../../src/theme';
import Caption from './Caption';
import Splits from './Splits';

const Figure = ({ name, value, unit }) => (
    <Column
        fill
        accessible
        role="group"
        aria-label={[name, value ?? 'not known yet', value && unit].filter(Boolean).join(' ')}
    >
        <Caption fits tone="onColour">
            {name}
        </Caption>
        <AppText size="display" tone="onColour" fits>
            {value ?? '–'}
            {unit && <AppText size="subheading" tone="onColour">{` ${unit}`}</AppText>}
        </AppText>
    </Column>
);

/** Pace, watts and splits, as on the machine. They are blank without a `result`. `praise` is `{title, text}`. */
const Monitor = ({ result, praise }) => {
    const styles = useStyles();
    useAnnouncement(praise && `${praise.title} ${praise.text}`);
    return (
        <Hero>
            <Row top>
                <Figure name="Pace per 500 m" value={result && ergClock(paceOf(result))} />
                <Figure name="Power" value={result && String(wattsOf(result))} unit="W" />
            </Row>
            {result ? (
                <Splits result={result} />
            ) : (
                <AppText size="small" tone="onColour">
                    Digits alone will do for a time: 7053 is 7:05.3.
                </AppText>
            )}
            {praise && (
                <Row style={styles.praise}>
                    <Icon name="trophy" size={16} tone="onColour" />
                    <AppText size="small" tone="onColour">
                        <AppText size="label" tone="onColour">
                            {praise.title}
                        </AppText>{' '}
                        {praise.text}
                    </AppText>
                </Row>
            )}
        </Hero>
    );
};

const useStyles = themedStyles((colours) => ({
    praise: {
        margin: -GUTTER,
        marginTop: 0,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
        backgroundColor: tint(colours.onColour),
    },
}));

export default Monitor;
