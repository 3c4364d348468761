import { PhotosField } from '../../components/index.js';

const ONE = { max: 1 };

export const CardField = (field) => <PhotosField {...field} purpose="health" limits={ONE} />;
