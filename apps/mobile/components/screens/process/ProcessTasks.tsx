import { orderTodos, taskTodos } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';
import { setTodoDone } from '@/lib/todo/setTodoDone';
import { todoDay, todoTitle } from '@/lib/todo/todoText';
import { TodoRow } from '../todo/TodoRow';
import type { ProcessProps } from './processProps';

export function ProcessTasks({ process, view: { plan, calendar } }: ProcessProps): ReactNode {
  const format = useFormat();
  const { ticks } = usePlanData();
  const todos = [...orderTodos(process, ticks, calendar), ...taskTodos(process, ticks, calendar)];
  if (todos.length === 0) return null;
  return (
    <Section title={format.t('process.tasks')}>
      <View>
        {todos.map((todo) => (
          <TodoRow
            key={todo.key}
            title={todoTitle(todo, format)}
            detail={todoDay(todo, format)}
            isDone={todo.isDone}
            onPress={() => void setTodoDone(plan.id, todo, !todo.isDone)}
          />
        ))}
      </View>
    </Section>
  );
}
