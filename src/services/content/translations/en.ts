import articles from '../../../../assets/content/en/articles.json';
import clips from '../../../../assets/content/en/clips.json';
import measures from '../../../../assets/content/en/measures.json';
import questionnaire from '../../../../assets/content/en/questionnaire.json';

export const translation = { questionnaire, measures, clips, articles };
