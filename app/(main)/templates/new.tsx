export { NewTemplateScreen as default } from '@/features/checklists/templates/NewTemplateScreen';
