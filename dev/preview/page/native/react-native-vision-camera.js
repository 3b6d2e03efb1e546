// A camera that always points at one drawing.
// The device's `camera` switch can be 'denied', or 'garbled' to spoil its files.
import { useState } from 'react';
import { Image, Linking } from 'react-native';
import { damageDrawing } from '../damageDrawing.js';
import { writeFile } from './@dr.pogodin__react-native-fs.js';

const SCENE = `data:image/svg+xml;base64,${btoa(damageDrawing())}`;

const isSetTo = (value) => localStorage.getItem('device/camera') === value;

const sceneAsJpeg = async () => {
    const image = Object.assign(document.createElement('img'), { src: SCENE });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
    canvas.getContext('2d').drawImage(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.7).split(',')[1];
};

const capturePhotoToFile = async () => {
    const filePath = '/temporary/capture.jpg';
    await writeFile(filePath, isSetTo('garbled') ? btoa('Not a picture') : await sceneAsJpeg());
    return { filePath };
};

export const CommonResolutions = {};

export const useCameraPermission = () => {
    const [hasPermission, setPermission] = useState(!isSetTo('denied'));
    // A browser has no settings to open, so going there allows the camera.
    Linking.openSettings = async () => setPermission(true);
    return { hasPermission, canRequestPermission: false };
};

export const useCameraDevice = () => ({ hasFlash: false });

export const usePhotoOutput = () => ({ capturePhotoToFile });

export const Camera = ({ style }) => <Image aria-hidden source={{ uri: SCENE }} style={style} />;
