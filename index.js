import {AppRegistry} from 'react-native';
import {App, runBackgroundSync} from './App';
import {name as appName} from './app.json';
import {createNativeServices, registerHeadlessTask} from './src/services/platform/native';

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
registerHeadlessTask(() => runBackgroundSync(services));
