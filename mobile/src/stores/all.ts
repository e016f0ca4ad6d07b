// Every device store, made at launch so that it has been read before a screen needs it.
import './drafts';
import './outbox';
import './preferences';
import './private/pets';
import './private/reminders';
import './searchSteps';
import './serverClock';
import './session';
import './signInProgress';
