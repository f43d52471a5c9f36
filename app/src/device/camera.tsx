import { unlink } from '@dr.pogodin/react-native-fs';
import { PHOTO_SIDE } from '@hct/domain/meals';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useRef, useState, type ReactElement } from 'react';
import { Linking, Modal, PermissionsAndroid, Platform, StyleSheet, View } from 'react-native';
import { Camera, CameraType, type CameraApi } from 'react-native-camera-kit';
import { launchImageLibrary } from 'react-native-image-picker';
import { Button, EmptyState, Screen } from '../components';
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

export const CameraButton = ({ label, onPhoto }: CameraButtonProps): ReactElement => {
  const camera = useRef<CameraApi>(null);
  const [isOpen, setOpen] = useState(false);
  const [isRefused, setRefused] = useState(false);
  const close = (): void => setOpen(false);

  const open = async (): Promise<void> => {
    setRefused(
      Platform.OS === 'android' && (await PermissionsAndroid.request('android.permission.CAMERA')) !== 'granted',
    );
    setOpen(true);
  };
  // On iOS the camera's view asks for itself, and only a mounted one can tell of an earlier refusal.
  const checkRefusal = async (): Promise<void> => {
    if (Platform.OS === 'ios') setRefused((await camera.current?.checkDeviceCameraAuthorizationStatus()) === false);
  };
  // It closes first, so that a failure is shown on the screen beneath.
  const capture = async (): Promise<void> =>
    onPhoto(await shrink((await camera.current!.capture().finally(close)).uri));

  return (
    <>
      <Button icon="camera" label={label} onPress={open} />
      <Modal visible={isOpen} statusBarTranslucent onShow={checkRefusal} onRequestClose={close}>
        <Screen
          title={label}
          back={close}
          scroll={false}
          footer={!isRefused && <Button icon="camera-iris" label={t('meals.camera.shutter')} onPress={capture} />}
        >
          {isRefused ? (
            <EmptyState icon="camera-off" title={t('meals.camera.denied')} message={t('meals.camera.deniedDetail')}>
              <Button label={t('meals.camera.settings')} onPress={() => Linking.openSettings().finally(close)} />
            </EmptyState>
          ) : (
            <View style={styles.finder}>
              <Camera ref={camera} cameraType={CameraType.Back} flashMode="auto" style={StyleSheet.absoluteFill} />
            </View>
          )}
        </Screen>
      </Modal>
    </>
  );
};

const styles = StyleSheet.create({
  finder: { flex: 1, borderRadius: radii.sheet, overflow: 'hidden' },
});
