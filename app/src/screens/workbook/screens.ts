export { WorkbookScreen as Workbook } from './WorkbookScreen';
