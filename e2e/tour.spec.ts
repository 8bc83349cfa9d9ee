import {LANGUAGES} from '@badge/contract';
import {detourChapters} from './tour/detours';
import {PICTURES, test} from './tour/fixture';
import {holderChapters} from './tour/holder';
import {staffChapters} from './tour/staff';

// Setting the option starts a server of the tour's own, so that no other test meets the cases that it leaves open.
test.use({serverMode: 'stand-in'});

// Arabic on the smallest phone. BADGE_TOUR=<folder> runs four languages, two widths and two sizes of text, adds the rarer screens, and saves each there.
for (const language of PICTURES ? LANGUAGES : ['ar'])
  test.describe(`tour in ${language}:`, () => {
    test.use({locale: language, reducedMotion: 'reduce'});
    holderChapters();
    staffChapters();
    if (PICTURES) detourChapters();
  });
