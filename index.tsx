import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/lib/device/deviceServices';

import { Doorbook } from './Doorbook';

const services = createDeviceServices();

registerRootComponent(() => <Doorbook services={services} />);
