export { EditTemplateScreen as default } from '@/features/checklists/templates/EditTemplateScreen';
