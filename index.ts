import { createDeviceAdapters } from '@/device/native/createDeviceAdapters';
import { unavailableBilling } from '@/device/native/unavailableBilling';
import { startApp } from '@/startApp';

startApp(async () => createDeviceAdapters(unavailableBilling));
