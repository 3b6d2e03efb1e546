import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import { useConditions } from '../../src/hooks/conditions';
import { GAP } from '../../src/theme';
import { levelInWords, weatherInWords } from '../../src/utils/conditionsWords';
import Credits from './Credits';
import ReadingTile from './ReadingTile';

/** A tile for each reading that the club has. Home never waits for them. */
const ConditionsTiles = () => {
    const { weather, river } = useConditions().data ?? {};
    if (!weather && !river) return null;
    return (
        <>
            <Row wrap gap={GAP} style={styles.tiles}>
                {weather && <ReadingTile reading={weather} isAlone={!river} {...weatherInWords(weather)} />}
                {river && (
                    <ReadingTile
                        title="River"
                        reading={river}
                        isAlone={!weather}
                        value={levelInWords(river)}
                        details={[river.stationName, river.riverName]}
                        icon="water-outline"
                        tone="blue"
                    />
                )}
            </Row>
            <Credits hasWeather={Boolean(weather)} hasRiver={Boolean(river)} />
        </>
    );
};

const styles = StyleSheet.create({
    tiles: { alignItems: 'stretch' },
});

export default ConditionsTiles;
