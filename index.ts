import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { readProductionConfig } from '@/app/config/production';
import { unavailableBilling } from '@/app/services/billing';
import { deviceServices } from '@/app/services/deviceServices';
import { deviceNotifications } from '@/app/services/notifications';
import type { Services } from '@/app/services/types';

const services: Services = {
  ...deviceServices,
  config: readProductionConfig(),
  billing: unavailableBilling,
  notifications: deviceNotifications,
};

registerRootComponent(() => createElement(App, { services }));
