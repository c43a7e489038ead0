export { addManyCustomers as addCrowd } from './manyCustomers';
