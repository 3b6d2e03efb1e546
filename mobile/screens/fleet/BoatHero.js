import { StyleSheet } from 'react-native';
import { whyKeptIn } from '../../../rules/boats';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Hero from '../../components/Hero';
import { Buoys } from '../../components/Lane';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Shell from '../../components/Shell';
import { GUTTER } from '../../src/theme';
import { boatPills, classInWords } from '../../src/utils/fleetWords';

const LONG_NAME = 8;

const BoatHero = ({ boat, now }) => {
    const isKeptIn = whyKeptIn(boat) !== null;
    const isLong = boat.name.length >= LONG_NAME;
    const name = (
        <AppText size="title" tone="onColour" role="heading" style={isLong && styles.across}>
            {boat.name}
        </AppText>
    );
    return (
        <Hero style={styles.hero}>
            <Buoys tone="onColour" />
            {isLong && name}
            <Row gap={4} style={styles.lane}>
                <Column fill>
                    {!isLong && name}
                    <AppText size="label" tone="onColour">
                        {classInWords(boat.class)}
                    </AppText>
                    <Row wrap gap={4} style={styles.pills}>
                        {boatPills(boat, now).map((pill) => (
                            <Pill key={pill.label} onHero {...pill} />
                        ))}
                    </Row>
                </Column>
                <Shell
                    boatClass={boat.class}
                    tone="onColour"
                    ground="violet"
                    solid={!isKeptIn}
                    dashed={isKeptIn}
                    style={styles.shell}
                />
            </Row>
            <Buoys tone="onColour" />
        </Hero>
    );
};

const styles = StyleSheet.create({
    hero: { paddingHorizontal: 0, paddingVertical: 6, gap: 10 },
    lane: { paddingLeft: GUTTER, paddingRight: 8 },
    across: { paddingHorizontal: GUTTER, marginBottom: -10 },
    pills: { marginTop: 8 },
    shell: { width: '52%', maxWidth: 240 },
});

export default BoatHero;
