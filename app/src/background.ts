import {handleNotificationActions} from './services/notificationActions';

handleNotificationActions();
