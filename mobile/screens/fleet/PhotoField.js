import { useEffect } from 'react';
import { Linking } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useCameraPermission } from '../../src/services/camera';
import Viewfinder from './Viewfinder';

/** The camera, once the phone allows it. `onChange` gets the photo's path, or null while there is none. */
const PhotoField = ({ onChange }) => {
    const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
    useEffect(() => {
        if (canRequestPermission) requestPermission();
    }, [canRequestPermission, requestPermission]);

    if (hasPermission) return <Viewfinder onChange={onChange} />;
    return (
        <EmptyState
            icon="camera-outline"
            tone="amber"
            title="The camera is not allowed"
            text="A report needs a photo, so that the fleet manager can see what to mend. Let Stakeboat use the camera to take one."
        >
            {canRequestPermission ? (
                <Button kind="plain" title="Allow the camera" onPress={requestPermission} />
            ) : (
                <Button
                    kind="plain"
                    icon="settings-outline"
                    title="Open settings"
                    onPress={() => Linking.openSettings()}
                />
            )}
        </EmptyState>
    );
};

export default PhotoField;
