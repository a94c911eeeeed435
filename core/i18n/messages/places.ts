import { defineMessages } from '../defineMessages';

export const placesMessages = defineMessages({
  en: {
    loading: 'Loading the weather…',
    unavailable: 'No weather data right now',
    highAndLow: 'High {{high}}, low {{low}}',
    gestureHint: 'Hold to reorder, swipe to delete',
    swipeHint: 'Tap for alerts, swipe to remove',
    limitReached: '{{limit}} of {{limit}} places',
    limitAdvice: 'Delete one to add another.',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: '{{place}} is now number {{position}} of {{total}}',
    turnOff: 'Turn off',
    turnedOff: 'My location turned off',
  },
  de: {
    loading: 'Wetter wird geladen …',
    unavailable: 'Zurzeit keine Wetterdaten',
    highAndLow: 'Höchstwert {{high}}, Tiefstwert {{low}}',
    gestureHint: 'Zum Sortieren halten, zum Löschen wischen',
    swipeHint: 'Für Warnungen tippen, zum Entfernen wischen',
    limitReached: '{{limit}} von {{limit}} Orten',
    limitAdvice: 'Lösche einen, um Platz zu schaffen.',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    moved: '{{place}} ist jetzt an Position {{position}} von {{total}}',
    turnOff: 'Ausschalten',
    turnedOff: '„Mein Standort“ ausgeschaltet',
  },
});
