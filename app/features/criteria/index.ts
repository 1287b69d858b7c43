export { CatalogCodesField } from './catalog-codes-field';
export { ModalitiesField, StatesField } from './choice-fields';
export { CitiesField, CitySearch, useCityNames } from './city-search';
export { KeywordsField } from './keywords-field';
