export { AccountLayout as default } from '@/components/shell/AccountLayout';
