import type {Photo} from '@dewmark/domain';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {GpsBadge, PhotoField} from '../../../src/features/capture';
import type {CapturedPhoto} from '../../../src/services/session';
import {createAppWithCase} from '../../support/ui/caseScreens';
import {DEVICE_POSITION} from '../../support/ui/fakeAppServices';

const Stack = createNativeStackNavigator();

/** Returns an app whose only screen is a photo field, for a case that is pinned at the device. */
export async function createPhotoFieldApp() {
  const app = await createAppWithCase({fields: {...DEVICE_POSITION, pinSource: 'register'}});
  const callbacks = {
    onAdd: jest.fn(async (_photo: CapturedPhoto) => {}),
    onRemove: jest.fn(),
    onAnnotate: jest.fn(),
  };

  function renderPhotoField(photos: Photo[] = []) {
    const FieldScreen = () => (
      <>
        <GpsBadge />
        <PhotoField caseId={app.caseId} photos={photos} {...callbacks} />
      </>
    );
    app.renderInSession(
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Field" component={FieldScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
  }

  return {...app, ...callbacks, renderPhotoField};
}
