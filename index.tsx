import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/platform/createDeviceServices';

const services = createDeviceServices();

function App() {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
