import card from './card.json';
import common from './common.json';
import companion from './companion.json';
import history from './history.json';
import home from './home.json';
import lists from './lists.json';
import meds from './meds.json';
import reminders from './reminders.json';
import report from './report.json';
import rooms from './rooms.json';
import settings from './settings.json';
import starter from './starter.json';
import task from './task.json';
import timer from './timer.json';
import welcome from './welcome.json';

export const messages = {
    card,
    common,
    companion,
    history,
    home,
    lists,
    meds,
    reminders,
    report,
    rooms,
    settings,
    starter,
    task,
    timer,
    welcome,
};
