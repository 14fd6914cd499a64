import articles from '../../../../assets/content/de/articles.json';
import clips from '../../../../assets/content/de/clips.json';
import measures from '../../../../assets/content/de/measures.json';
import questionnaire from '../../../../assets/content/de/questionnaire.json';

export const translation = { questionnaire, measures, clips, articles };
