import * as z from 'zod';

// As strict as Namma Yatri, which also needs the category and the order to close an issue.

const SUB_CATEGORY_PATTERNS = {
  FULFILLMENT: /^FLM11[1-5]$/,
  ORDER: /^ORD111$/,
  PAYMENT: /^PMT11[1-9]$/,
};

const singleIdSchema = z.tuple([z.object({ id: z.string() })]);

const issueSchema = z
  .object({
    id: z.string(),
    category: z.enum(['FULFILLMENT', 'ORDER', 'PAYMENT']),
    sub_category: z.string(),
    complainant_info: z.object({
      person: z.object({ name: z.string() }),
      contact: z.object({ phone: z.string().regex(/^\d{10}$/) }),
    }),
    order_details: z.object({
      id: z.string(),
      provider_id: z.string(),
      items: singleIdSchema,
      fulfillments: singleIdSchema,
    }),
    description: z.object({ short_desc: z.string().min(1), long_desc: z.string().min(1) }),
    status: z.enum(['OPEN', 'CLOSED']),
    issue_type: z.enum(['ISSUE', 'GRIEVANCE']),
    rating: z.enum(['THUMBS-UP', 'THUMBS-DOWN']).optional(),
    created_at: z.iso.datetime(),
    updated_at: z.iso.datetime(),
  })
  .refine(({ category, sub_category }) => SUB_CATEGORY_PATTERNS[category].test(sub_category));

export const issueMessageSchema = z.object({ issue: issueSchema });

export const issueStatusMessageSchema = z.object({ issue_id: z.string() });
