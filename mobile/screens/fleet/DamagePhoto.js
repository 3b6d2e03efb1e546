import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { useDamagePhoto } from '../../src/hooks/damage';
import { radius, themedStyles, tint, TOUCH } from '../../src/theme';

const Layer = ({ damageId, size, resizeMode }) => {
    const { data } = useDamagePhoto(damageId, size);
    return data && <Image aria-hidden source={data} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />;
};

/** A report's photo as a thumbnail, or `whole`, when the small one shows until the full one arrives. */
const DamagePhoto = ({ damageId, whole, style }) => {
    const styles = useStyles();
    const layer = { damageId, resizeMode: whole ? 'contain' : 'cover' };
    return (
        <View
            accessible
            role="img"
            aria-label="Photo of the damage"
            style={[styles.frame, whole ? styles.whole : styles.thumbnail, style]}
        >
            <Icon name="image-outline" tone="second" />
            <Layer {...layer} size="small" />
            {whole && <Layer {...layer} size="full" />}
        </View>
    );
};

const useStyles = themedStyles((colours) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: tint(colours.second),
    },
    thumbnail: { width: TOUCH, height: TOUCH, borderRadius: radius.field },
    whole: { aspectRatio: 4 / 3, borderRadius: radius.card },
}));

export default DamagePhoto;
