import { createDeviceServices } from '@/services/device/createDeviceServices';
import { registerApp } from '@/shell/registerApp';
import { createFakeBilling } from '../billing/fakeBilling';

const services = createDeviceServices();
registerApp({ ...services, billing: createFakeBilling(services.clock) });
