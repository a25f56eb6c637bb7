import './src/services/no-eval';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
