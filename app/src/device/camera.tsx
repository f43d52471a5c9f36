import { unlink } from '@dr.pogodin/react-native-fs';
import { PHOTO_SIDE } from '@hct/domain/meals';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useRef, useState, type ReactElement } from 'react';
import { Linking, Modal, PermissionsAndroid, Platform, StyleSheet, View } from 'react-native';
import CameraKit, { Camera, CameraType, type CameraApi } from 'react-native-camera-kit';
import { launchImageLibrary } from 'react-native-image-picker';
import { Button, confirm, Screen } from '../components';
import { radii } from '../constants/theme';
import { t } from '../i18n';
import type { CameraButtonProps, PickedPhoto } from './camera.types';

/** The camera, the picker and the shrinker each leave an unencrypted copy in the app's cache. */
const erase = (uri: string): Promise<void> => unlink(decodeURI(uri)).catch(() => undefined);

async function shrink(uri: string): Promise<PickedPhoto> {
  try {
    const original = await ImageManipulator.manipulate(uri).renderAsync();
    const side = original.width > original.height ? 'width' : 'height';
    const small = await ImageManipulator.manipulate(original)
      .resize({ [side]: Math.min(PHOTO_SIDE, original[side]) })
      .renderAsync();
    const saved = await small.saveAsync({ base64: true, compress: 0.85, format: SaveFormat.JPEG });
    await erase(saved.uri);
    return { base64: saved.base64! };
  } catch {
    return { fault: 'unreadable' };
  } finally {
    await erase(uri);
  }
}

/** Undefined when the person changes their mind. */
export async function choosePhoto(): Promise<PickedPhoto | undefined> {
  const { didCancel, assets } = await launchImageLibrary({ mediaType: 'photo' });
  if (didCancel) return undefined;
  if (!assets?.[0]?.uri) throw new Error('meals.errors.library');
  return shrink(assets[0].uri);
}

const mayUseCamera = async (): Promise<boolean> =>
  Platform.OS === 'ios'
    ? CameraKit.requestDeviceCameraAuthorization()
    : (await PermissionsAndroid.request('android.permission.CAMERA')) === 'granted';

export const CameraButton = ({ label, onPhoto }: CameraButtonProps): ReactElement => {
  const camera = useRef<CameraApi>(null);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  const open = async (): Promise<void> => {
    if (await mayUseCamera()) return setOpen(true);
    const question = { title: t('meals.camera.denied'), message: t('meals.camera.deniedDetail'), confirmLabel: t('meals.camera.settings') };
    if (await confirm(question)) await Linking.openSettings();
  };
  // It closes first, so that a failure is shown on the screen beneath.
  const capture = async (): Promise<void> => onPhoto(await shrink((await camera.current!.capture().finally(close)).uri));

  return (
    <>
      <Button icon="camera" label={label} onPress={open} />
      <Modal visible={isOpen} statusBarTranslucent onRequestClose={close}>
        <Screen title={label} back={close} scroll={false} footer={<Button icon="camera-iris" label={t('meals.camera.shutter')} onPress={capture} />}>
          <View style={styles.finder}>
            <Camera ref={camera} cameraType={CameraType.Back} flashMode="auto" style={StyleSheet.absoluteFill} />
          </View>
        </Screen>
      </Modal>
    </>
  );
};

const styles = StyleSheet.create({
  finder: { flex: 1, borderRadius: radii.sheet, overflow: 'hidden' },
});
