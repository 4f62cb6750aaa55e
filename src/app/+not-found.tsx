export { Gone as default } from '@/components/ui';
