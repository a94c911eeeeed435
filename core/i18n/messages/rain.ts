import { defineMessages } from '../defineMessages';

export const rainMessages = defineMessages({
  en: {
    type: { rain: 'Rain', sleet: 'Sleet', snow: 'Snow' },
    from: '{{type}} from {{time}}',
    fromWithTotal: '{{type}} from {{time}}, about {{amount}} in the next hour',
    fromWithMinimum: '{{type}} from {{time}}, at least {{amount}}',
    until: '{{type}} until {{time}}',
    ongoing: '{{type}} for at least the next two hours',
    dry: 'No rain in the next two hours',
    drizzle: 'Drizzle possible from {{time}}',
    forecast: 'Forecast: about {{amount}} in the next hour',
    forecastDry: 'Forecast: no rain in the next hour',
  },
  de: {
    type: { rain: 'Regen', sleet: 'Schneeregen', snow: 'Schnee' },
    from: '{{type}} ab {{time}}',
    fromWithTotal: '{{type}} ab {{time}}, etwa {{amount}} in der folgenden Stunde',
    fromWithMinimum: '{{type}} ab {{time}}, mindestens {{amount}}',
    until: '{{type}} bis {{time}}',
    ongoing: '{{type}} noch mindestens zwei Stunden',
    dry: 'Kein Regen in den nächsten zwei Stunden',
    drizzle: 'Nieselregen möglich ab {{time}}',
    forecast: 'Vorhersage: etwa {{amount}} in der nächsten Stunde',
    forecastDry: 'Vorhersage: kein Regen in der nächsten Stunde',
  },
});
