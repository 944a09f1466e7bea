import type {Photo} from '@dewmark/domain';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import {RootProviders} from '../../../src/app/providers/RootProviders';
import {SessionProvider} from '../../../src/app/providers/SessionProvider';
import {GpsBadge, PhotoField} from '../../../src/features/capture';
import type {CapturedPhoto} from '../../../src/services/session';
import {DEVICE_POSITION} from '../../support/ui/fakeAppServices';
import {pressButton} from '../../support/ui/renderApp';
import {createAppWithCase} from '../cases/caseScreens';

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
    render(
      <RootProviders services={app.services} sessionManager={app.sessionManager}>
        <SessionProvider session={app.session}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Field" component={FieldScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </SessionProvider>
      </RootProviders>,
    );
  }

  return {...app, ...callbacks, renderPhotoField};
}

/** Ends with the photo under review. */
export async function capturePhoto(): Promise<void> {
  await pressButton('Take photo');
  await pressButton('Capture photo');
}
