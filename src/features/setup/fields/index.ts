export {CourseSection} from './CourseSection';
export {PlayersSection} from './PlayersSection';
export {RulesSection} from './RulesSection';
export {StakeSection} from './StakeSection';
