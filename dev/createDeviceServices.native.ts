export { createExpoDeviceServices as createDeviceServices } from '@/device/expo/createExpoDeviceServices';
