import { useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import InlineNotice from '../../components/InlineNotice';
import { useIsInView } from '../../src/hooks/useIsInView';
import { CameraPreview, useBackCamera } from '../../src/services/camera';
import { previewOf } from '../../src/services/photoFiles';
import { GAP, GUTTER, radius, themedStyles, tint } from '../../src/theme';

const Viewfinder = ({ onChange }) => {
    const styles = useStyles();
    const camera = useBackCamera();
    const isInView = useIsInView();
    const [uri, setUri] = useState(null);
    const [hasFailed, setFailed] = useState(false);

    const fail = useCallback(() => setFailed(true), []);
    const take = async () => {
        setFailed(false);
        try {
            const path = await camera.capture();
            setUri(await previewOf(path));
            onChange(path);
        } catch {
            fail();
        }
    };
    const retake = () => {
        setUri(null);
        onChange(null);
    };
    const button = uri
        ? { kind: 'ink', icon: 'refresh', title: 'Retake', onPress: retake }
        : { icon: 'camera', title: 'Take photo', onPress: take };

    return (
        <>
            <View style={styles.frame}>
                {!camera.device && <AppText tone="second">No camera found</AppText>}
                {camera.device && !uri && (
                    <CameraPreview camera={camera} isActive={isInView} onError={fail} style={StyleSheet.absoluteFill} />
                )}
                {uri && <Image accessible aria-label="Your photo" source={{ uri }} style={StyleSheet.absoluteFill} />}
                {camera.device && <Button {...button} style={styles.shutter} />}
            </View>
            {hasFailed && (
                <InlineNotice
                    isNews
                    tone="red"
                    text="The camera did not work. Close other apps that use it, then try again."
                />
            )}
        </>
    );
};

const useStyles = themedStyles((colours) => ({
    frame: {
        aspectRatio: 4 / 3,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.card,
        backgroundColor: tint(colours.second),
    },
    shutter: { position: 'absolute', bottom: GAP, paddingHorizontal: GUTTER + 4, borderRadius: radius.round },
}));

export default Viewfinder;
