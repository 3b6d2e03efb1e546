import {
    Camera,
    CommonResolutions,
    useCameraDevice,
    useCameraPermission,
    usePhotoOutput,
} from 'react-native-vision-camera';

// Small enough for one bar of signal, and JPEG because the server cannot read HEIC.
const SMALL_JPEG = { targetResolution: CommonResolutions.HD_4_3, containerFormat: 'jpeg', quality: 0.7 };

export { useCameraPermission };

export const useBackCamera = () => {
    const device = useCameraDevice('back');
    const output = usePhotoOutput(SMALL_JPEG);

    /** Gives the path of a temporary file. */
    const capture = async () =>
        (await output.capturePhotoToFile({ flashMode: device.hasFlash ? 'auto' : 'off' }, {})).filePath;

    return { device, output, capture };
};

export const CameraPreview = ({ camera: { device, output }, ...props }) => (
    <Camera device={device} outputs={[output]} enableNativeTapToFocusGesture {...props} />
);
