import { registerRootComponent } from 'expo';
import { NavigationBar } from 'expo-navigation-bar';

import { createDeviceServices } from '@/lib/device/deviceServices';

import { Doorbook } from './Doorbook';

const services = createDeviceServices();

registerRootComponent(() => (
  <>
    <Doorbook services={services} />
    {/* Left alone, Android colours this bar once, by the phone's theme at launch. */}
    <NavigationBar style="auto" hidden={false} />
  </>
));
