import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Tap from '../../components/Tap';
import { openInBrowser } from '../../src/services/browser';

const WEATHER_LINK = 'https://open-meteo.com/';

// The Environment Agency asks for these very words.
const RIVER_CREDIT = 'this uses Environment Agency flood and river level data from the real-time data API (Beta)';

/** What each service's licence requires beside its data. */
const Credits = ({ hasWeather, hasRiver }) => {
    const words = (
        <AppText size="tiny" tone="faint" style={styles.words}>
            {hasWeather && (
                <AppText size="tiny" tone="blue">
                    Weather data by Open-Meteo.com
                </AppText>
            )}
            {hasWeather && hasRiver && ' · '}
            {hasRiver && RIVER_CREDIT}
        </AppText>
    );
    if (!hasWeather) return words;
    return (
        <Tap role="link" onPress={() => openInBrowser(WEATHER_LINK)} style={styles.link}>
            {words}
        </Tap>
    );
};

const styles = StyleSheet.create({
    words: { paddingHorizontal: 4, fontWeight: '400' },
    link: { marginTop: -12, marginBottom: -12, paddingTop: 6, paddingBottom: 10 },
});

export default Credits;
