import { createDeviceServices } from '@/services/device/createDeviceServices';
import { registerApp } from '@/shell/registerApp';

registerApp(createDeviceServices());
