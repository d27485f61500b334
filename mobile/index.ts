import './config/zodSettings';
import './global.css';
import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { setUpPlatform } from './services/platformSetUp';

setUpPlatform();
registerRootComponent(App);
